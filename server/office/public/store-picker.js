const fold = (text) => text.normalize("NFKC").toLowerCase();

const picker = document.querySelector(".picker");
const control = (name) => picker.querySelector(`[data-narrow="${name}"]`);
const stores = [...picker.querySelectorAll(".stores label")].map((label) => {
  const input = label.querySelector("input");
  return { label, input, ...label.dataset, text: fold(`${label.textContent} ${input.value}`) };
});
let matches = stores;

function showCounts() {
  const output = picker.querySelector("output");
  output.value = output.dataset.words
    .replace("{matches}", matches.length.toLocaleString("en"))
    .replace("{chosen}", stores.filter(({ input }) => input.checked).length.toLocaleString("en"));
}

function narrow() {
  const words = fold(control("words").value).split(/\s+/);
  const wanted = ["brand", "prefecture"]
    .map((name) => [name, control(name).value])
    .filter(([, value]) => value);
  const fits = (store) =>
    wanted.every(([name, value]) => store[name] === value) &&
    words.every((word) => store.text.includes(word));
  // Hidden stores keep their ticks, so a choice can be built up over several searches.
  for (const store of stores) store.label.hidden = !fits(store);
  matches = stores.filter(({ label }) => !label.hidden);
}

picker.addEventListener("input", ({ target }) => {
  if (target.dataset.narrow) narrow();
  showCounts();
});

picker.addEventListener("click", ({ target }) => {
  if (!target.dataset.tick) return;
  for (const { input } of matches) input.checked = target.dataset.tick === "all";
  showCounts();
});

// Enter in the search box would otherwise publish the form.
control("words").addEventListener("keydown", (event) => {
  if (event.key === "Enter" && !event.isComposing) event.preventDefault();
});

showCounts();
