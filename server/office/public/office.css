:root[data-theme="light"] {
  --pico-form-element-spacing-vertical: 0.6rem;
  --pico-form-element-spacing-horizontal: 0.9rem;
  --pico-secondary-background: var(--pico-primary);
  --pico-secondary-border: var(--pico-primary);
}

.office {
  display: grid;
  grid-template: "header header" auto "menu main" 1fr / 14rem minmax(0, 1fr);
  min-height: 100vh;
}
.office > header {
  grid-area: header;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1.25rem;
  padding: 0.4rem 1.5rem;
  background: linear-gradient(90deg, var(--pico-primary-background), var(--pico-primary));
}
.office > header :is(a, button) {
  margin: 0;
  padding: 0.6rem 0;
  border: 0;
  background: none;
  color: var(--pico-primary-inverse);
  font-size: 0.9rem;
  text-decoration: none;
  overflow-wrap: anywhere;
}
.office > header :is(a, button):is(:hover, :focus-visible) {
  text-decoration: underline;
}
.office > header .brand {
  margin-right: auto;
  font:
    700 1.4rem "League Spartan",
    system-ui,
    sans-serif;
}
.office > nav {
  grid-area: menu;
  display: flex;
  flex-direction: column;
  justify-content: start;
  gap: 2px;
  padding: 1.25rem 0 1rem 1rem;
}
.office > nav a {
  padding: 0.7rem 1rem;
  border-radius: 30px;
  color: var(--pico-color);
  text-decoration: none;
}
.office > nav a:is(:hover, [aria-current]) {
  background: var(--pico-code-background-color);
  color: var(--pico-primary);
}
.office > nav a[aria-current] {
  font-weight: 600;
}
.office > main {
  grid-area: main;
  max-width: 76rem;
  padding: 1.5rem;
  overflow-wrap: anywhere;
}
.office.guest {
  grid-template: "header" auto "main" 1fr / minmax(0, 1fr);
}
.office.guest > main {
  width: min(28rem, 100%);
  margin: 6vh auto;
}
.office h2 {
  margin-top: 1.5rem;
  font-size: 1.3rem;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr));
  gap: 0.75rem;
}
.tiles a,
.card {
  padding: 1.25rem;
  border: 1px solid var(--pico-muted-border-color);
  border-radius: 20px;
  background: var(--pico-card-background-color);
  box-shadow: var(--pico-card-box-shadow);
}
.tiles a {
  font-weight: 600;
  text-decoration: none;
}
.card,
.note,
.progress,
.secret,
article:has(> dl) {
  max-width: 46rem;
  margin-bottom: 1rem;
}
.secret input {
  font-family: var(--pico-font-family-monospace);
}

.actions,
.filter {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  margin-bottom: 1rem;
}
.filter {
  align-items: end;
}
.filter > .actions,
.filter .help {
  margin-block: 0;
}
.card > :is(.actions, .note) {
  margin: 0;
}
.actions button,
.pill {
  width: auto;
  margin: 0;
  padding: 0.6rem 1.4rem;
}
.pill {
  border: 1px solid var(--pico-primary);
  border-radius: 30px;
  background: var(--pico-card-background-color);
  color: var(--pico-primary);
  font-weight: 600;
  text-decoration: none;
}
.pill:hover {
  background: var(--pico-code-background-color);
}
[role="search"] {
  max-width: 30rem;
}
[role="search"] button {
  flex: none;
}

.card {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 1rem;
}
.card > * {
  grid-column: span 6;
}
@media (min-width: 40rem) {
  .card > .half {
    grid-column: span 3;
  }
  .card > .third {
    grid-column: span 2;
  }
}
.third > label {
  font-size: 0.85rem;
}
.field :is(input:not([type="checkbox"], [type="radio"]), select, textarea, fieldset) {
  margin-bottom: 0;
}
.field > label,
.field legend {
  font-weight: 600;
}
.field [type="checkbox"] {
  border-radius: 4px;
}
.field fieldset {
  min-width: 0;
}
.help {
  margin-top: 0.2rem;
  color: var(--pico-muted-color);
  font-size: 0.85rem;
}
.help strong {
  display: block;
  color: var(--pico-del-color);
}
.note a {
  color: inherit;
}
.choices label {
  display: inline-block;
  margin: 0 1.25rem 0 0;
  padding: 0.5rem 0;
}

.narrowing {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
  gap: 0.5rem;
  margin-bottom: 0.5rem;
}
fieldset .actions {
  margin-bottom: 0.5rem;
  font-size: 0.85rem;
}
fieldset .actions button {
  padding: 0.7rem 1rem;
  font-size: inherit;
}
.stores {
  max-height: 17rem;
  padding: 0.25rem 0.75rem;
  border: 1px solid var(--pico-form-element-border-color);
  border-radius: var(--pico-border-radius);
  overflow-y: auto;
}
.field .stores label {
  width: auto;
  margin: 0;
  padding: 0.55rem 0.2rem;
}
.stores [hidden] {
  display: none;
}
.stores span {
  display: inline-block;
  font-size: 0.8rem;
  color: var(--pico-muted-color);
}

.questions {
  margin: 0;
  padding: 0;
  counter-reset: question;
}
.questions li {
  margin-bottom: 0.75rem;
  padding: 0.75rem 1rem 0.25rem;
  border-radius: 16px;
  background: var(--pico-background-color);
  list-style: none;
  counter-increment: question;
}
.questions li > label {
  margin-bottom: 0.75rem;
}
.questions .number::after {
  content: " " counter(question);
}
.questions li:has([value="text"]:checked) .options,
fieldset:disabled .actions {
  display: none;
}

.pictures {
  display: flex;
  gap: 0.75rem;
  margin-bottom: 1rem;
  overflow-x: auto;
}
.pictures img {
  max-width: none;
  height: 11rem;
  border-radius: var(--pico-border-radius);
}

dl {
  display: grid;
  grid-template-columns: fit-content(60%) 1fr;
  gap: 0.4rem 1.5rem;
  margin: 0;
}
dt {
  color: var(--pico-muted-color);
}
dd {
  margin: 0;
  white-space: pre-line;
}
table {
  margin: 0;
  font-size: 0.93rem;
  overflow-wrap: break-word;
}
table :is(th, td) {
  padding-inline: 0.55rem;
}
th {
  vertical-align: bottom;
  word-break: keep-all;
}
.unbroken,
td.numeric {
  white-space: nowrap;
}
td {
  min-width: 5.5rem;
  max-width: 26rem;
}
td:first-child:not(.unbroken, .numeric) {
  min-width: 11rem;
}
.numeric {
  min-width: 0;
  text-align: right;
  font-variant-numeric: tabular-nums;
}

@media (max-width: 62rem) {
  .office {
    grid-template: "header" auto "menu" auto "main" 1fr / minmax(0, 1fr);
  }
  .office > header,
  .office > main {
    padding-inline: 1rem;
  }
  .office > nav {
    flex-flow: row wrap;
    padding: 0.5rem 0.5rem 0;
    font-size: 0.8rem;
  }
  .office > nav a {
    padding: 0.85rem 0.6rem;
    line-height: 1.4;
  }
}
@media (max-width: 44rem) {
  /* A wide table scrolls sideways inside its card instead of squeezing its text. */
  table:has(th:nth-child(4)) {
    width: max-content;
    min-width: 100%;
  }
}
