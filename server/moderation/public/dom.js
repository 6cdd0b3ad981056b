const texts = await (await fetch('/moderation/texts')).json();

export const t = (key, values) =>
  key
    .split('.')
    .reduce((at, name) => at[name], texts)
    .replace(/{{(\w+)}}/g, (_, name) => values[name]);

export const timeOf = iso =>
  new Date(iso).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });

export const nameOf = name => name ?? t('report.console.noName');

/** An element. Strings among `children` become text nodes, so they are never read as markup. */
export function el(tag, properties, ...children) {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children.flat().filter(Boolean));
  return element;
}

export const field = (label, properties) =>
  el('label', {}, label, el('input', properties));

/** A form that runs `submit(values, button)`, rests meanwhile and shows what went wrong. */
export function form(className, submit, ...children) {
  const problem = el('p', { role: 'alert' });
  const fields = el('fieldset', { className }, ...children, problem);
  async function onsubmit(event) {
    event.preventDefault();
    const values = Object.fromEntries(new FormData(event.target));
    fields.disabled = true;
    problem.textContent = '';
    try {
      await submit(values, event.submitter);
    } catch (error) {
      problem.textContent = error.message;
    }
    fields.disabled = false;
  }
  return el('form', { onsubmit }, fields);
}
