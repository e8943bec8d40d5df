// A page cannot be given a file back, so this form is sent from here and stays when it is refused.
const form = document.querySelector("form[enctype]");

function showProblems(page) {
  form.querySelector("[role=alert]")?.remove();
  const alert =
    page?.querySelector("main .note.bad") ??
    form.querySelector("template").content.firstElementChild.cloneNode(true);
  form.prepend(alert);
  alert.scrollIntoView({ block: "center" });

  for (const control of form.querySelectorAll("[aria-describedby]")) {
    const answered = page?.getElementById(control.id);
    if (!answered) continue;
    control.ariaInvalid = answered.ariaInvalid;
    const helpId = control.getAttribute("aria-describedby");
    document.getElementById(helpId).replaceWith(page.getElementById(helpId));
  }
}

async function send(button) {
  button.ariaBusy = "true";
  let page;
  try {
    const reply = await fetch(location.href, { method: "POST", body: new FormData(form) });
    if (reply.redirected) return location.assign(reply.url);
    page = new DOMParser().parseFromString(await reply.text(), "text/html");
  } catch {
    // With no page, the form's own notice says that no answer came.
  }
  button.ariaBusy = null;
  showProblems(page);
}

form.addEventListener("submit", (event) => {
  event.preventDefault();
  const button = form.querySelector(":scope > .actions button");
  if (!button.ariaBusy) send(button);
});
