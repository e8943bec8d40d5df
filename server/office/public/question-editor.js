const list = document.querySelector(".questions");
const model = list.firstElementChild.cloneNode(true);

function unusedId() {
  const used = [...list.querySelectorAll('[type="hidden"]')].map((input) => input.value);
  let number = 1;
  while (used.includes(`q${number}`)) number++;
  return `q${number}`;
}

const actions = {
  add() {
    const [question, id] = [model.cloneNode(true), unusedId()];
    question.querySelector('[type="hidden"]').value = id;
    for (const control of question.querySelectorAll('[name*="-"]')) {
      control.name = `${control.name.split("-")[0]}-${id}`;
      if (["text", "textarea"].includes(control.type)) control.value = "";
      else control.checked = control.type === "checkbox" || control.value === "single";
    }
    list.append(question);
    question.querySelector('[type="text"]').focus();
  },
  // The neighbour moves, not this question, so that the pressed button keeps the focus.
  up: (question) => question.after(question.previousElementSibling ?? ""),
  down: (question) => question.before(question.nextElementSibling ?? ""),
  remove(question, button) {
    const hasText = [...question.querySelectorAll('[type="text"], textarea')].some(
      (box) => box.value,
    );
    if (!hasText || confirm(button.dataset.ask)) question.remove();
  },
};

list.parentElement.addEventListener("click", ({ target }) =>
  actions[target.dataset.question]?.(target.closest("li"), target),
);
