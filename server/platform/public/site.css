@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url("poppins-latin-400-normal.woff2");
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url("poppins-latin-600-normal.woff2");
}
@font-face {
  font-family: "League Spartan";
  font-weight: 700;
  src: url("league-spartan-latin-700-normal.woff2");
}

:root[data-theme="light"] {
  --pico-font-family: Poppins, system-ui, sans-serif;
  --pico-font-size: 94%;
  --pico-border-radius: 12px;
  --pico-background-color: #fbf7ff;
  --pico-color: #1a1a1a;
  --pico-muted-color: #666666;
  --pico-muted-border-color: #f1e8f8;
  --pico-primary: #7b00cc;
  --pico-primary-background: #9d00ff;
  --pico-primary-border: #9d00ff;
  --pico-primary-underline: #9d00ff80;
  --pico-primary-hover: #5c0099;
  --pico-primary-hover-background: #7b00cc;
  --pico-primary-hover-border: #7b00cc;
  --pico-primary-focus: #9d00ff40;
  --pico-form-element-background-color: #ffffff;
  --pico-form-element-border-color: #929292;
  --pico-card-background-color: #ffffff;
  --pico-card-box-shadow: 0 2px 4px #9d00ff14;
  --pico-code-background-color: #f4e9ff;
  --pico-code-color: #5c0099;
  --pico-ins-color: #047b56;
  --pico-del-color: #d1203a;
}

/* Japanese labels break between phrases, where the browser can tell them. */
:lang(ja) {
  word-break: auto-phrase;
}
h1,
h2,
h3 {
  font-family: "League Spartan", system-ui, sans-serif;
}
article {
  border: 1px solid #f3e8ff;
  border-radius: 20px;
}
article :is(th, td) {
  background: none;
}
button,
[role="button"] {
  border-radius: 30px;
  font-weight: 600;
}
main.container {
  padding-top: 1.5rem;
}
.narrow {
  max-width: 32rem;
}
.note {
  padding: 0.75rem 1rem;
  border-radius: 16px;
  color: #92400e;
  background: #fffbeb;
}
.note.good {
  color: #065f46;
  background: #ecfdf5;
}
.note.bad {
  color: #d1203a;
  background: #fef2f2;
}
