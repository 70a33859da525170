export function element<Kind extends HTMLElement = HTMLElement>(id: string): Kind {
  return document.getElementById(id) as Kind
}

/** Writing the same words again would drop a selection, and make a screen reader repeat them. */
function setText(target: Element, text: string): void {
  if (target.textContent !== text) target.textContent = text
}

/** Hides the element while it has nothing to say. */
export function showText(id: string, text: string): void {
  setText(element(id), text)
  element(id).hidden = !text
}
