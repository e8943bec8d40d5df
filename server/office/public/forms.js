// A second click while an upload is on its way would publish it twice.
document.addEventListener("submit", (event) => {
  const button = event.submitter;
  if (event.target.method !== "post" || !button) return;
  if (button.ariaBusy) event.preventDefault();
  button.ariaBusy = "true";
});

window.addEventListener("pageshow", () => {
  for (const button of document.querySelectorAll("[aria-busy]")) button.ariaBusy = null;
});
