nav {
  flex-wrap: wrap;
  align-items: center;
}
nav h1 {
  margin: 0;
}
h2 {
  font-size: 1.25rem;
}
.grid > * {
  min-width: 0;
}
.terminal {
  align-items: end;
}
.switch {
  margin-bottom: 1.75rem;
}
#display {
  position: sticky;
  top: 0.5rem;
  z-index: 2;
  border: 1px solid;
  font-size: 1.2rem;
  font-weight: 600;
}
.beside {
  display: flex;
  gap: 0.75rem;
  margin-bottom: 0.5rem;
}
.beside > :is(input, button) {
  flex: 1 1 0;
  min-width: 0;
  margin: 0;
}
.beside > button {
  border-radius: 30px;
  font-weight: 600;
}
#scan-form {
  margin-bottom: 0.75rem;
}
.beside > input + button {
  flex: none;
}
.figures {
  display: flex;
  gap: 3rem;
}
.figures dd {
  margin: 0;
  font-size: 1.6rem;
  font-weight: 600;
}
#journal {
  max-height: 24rem;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
#journal li {
  padding: 0.5rem 0;
  border-top: 1px solid var(--pico-muted-border-color);
  list-style: none;
}
#journal p {
  margin: 0;
}
#journal small {
  display: block;
  margin: 0.25rem 0 0.5rem;
  color: var(--pico-muted-color);
  overflow-wrap: anywhere;
}
#journal button {
  min-height: 44px;
  padding: 0 0.75rem;
  flex-basis: auto;
  font-size: 0.875rem;
}
mark {
  border-radius: 8px;
}
mark[data-state="completed"] {
  color: #065f46;
  background: #ecfdf5;
}
