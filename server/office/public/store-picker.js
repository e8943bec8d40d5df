// Thousands of checkboxes would freeze the page, so the choice lives in a set and few rows are drawn.
const ROWS_AT_A_TIME = 100;

const fold = (text) => text.normalize("NFKC").toLowerCase();
const create = (tag, properties) => Object.assign(document.createElement(tag), properties);

const picker = document.querySelector(".picker");
const { name, type } = picker.dataset;
const [rows, more, output, sent] = [".rows", ".more", "output", ".chosen"].map((selector) =>
  picker.querySelector(selector),
);
const control = (what) => picker.querySelector(`[data-narrow="${what}"]`);

const stores = JSON.parse(picker.dataset.stores).map((store) => ({
  ...store,
  text: fold([store.name, store.brand_name, store.city, store.id].join(" ")),
}));
const wasSent = new Set([...sent.children].map((input) => input.value));
const chosen = new Set(stores.map(({ id }) => id).filter((id) => wasSent.has(id)));
let matches;

function showCounts() {
  output.value = output.dataset.words
    .replace("{matches}", matches.length.toLocaleString("en"))
    .replace("{chosen}", chosen.size.toLocaleString("en"));
}

function drawMore() {
  const drawn = rows.children.length;
  for (const store of matches.slice(drawn, drawn + ROWS_AT_A_TIME)) {
    const label = create("label");
    label.append(
      create("input", { type, name: "picked", value: store.id, checked: chosen.has(store.id) }),
      `${store.name} `,
      create("span", { textContent: `${store.brand_name} ${store.city}` }),
    );
    rows.append(label);
  }
  more.hidden = rows.children.length === matches.length;
}

function narrow() {
  const words = fold(control("words").value).split(/\s+/);
  const allows = (what, value) => ["", String(value)].includes(control(what).value);
  matches = stores
    .filter(
      (store) => allows("brand", store.brand_id) && allows("prefecture", store.prefecture_code),
    )
    .filter((store) => words.every((word) => store.text.includes(word)))
    .sort((a, b) => chosen.has(b.id) - chosen.has(a.id));
  rows.replaceChildren();
  drawMore();
  showCounts();
}

picker.addEventListener("input", ({ target }) => {
  if (target.dataset.narrow) return narrow();
  if (type === "radio") chosen.clear();
  if (target.value) chosen[target.checked ? "add" : "delete"](target.value);
  showCounts();
});

picker.addEventListener("click", ({ target }) => {
  if (target === more) drawMore();
  if (!target.dataset.tick) return;
  for (const { id } of matches) chosen[target.dataset.tick === "all" ? "add" : "delete"](id);
  narrow();
});

// Enter in the search box would otherwise publish the form.
control("words").addEventListener("keydown", (event) => {
  if (event.key === "Enter" && !event.isComposing) event.preventDefault();
});

// Until here the server's hidden inputs stood in, so a page whose script fails loses no store.
sent.remove();
picker.form.addEventListener("formdata", ({ formData }) => {
  for (const id of chosen) formData.append(name, id);
});

narrow();
