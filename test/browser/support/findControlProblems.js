const MIN_TARGET_SIZE = 44;

/** Runs in the page. A control is whatever takes focus or shows that it can be pressed. */
function inspectControls(minTargetSize) {
  const controlRoles =
    /^(button|checkbox|link|menuitem|radio|searchbox|slider|switch|tab|textbox)$/;

  function isPressable(element) {
    const hasPointerCursor = node => getComputedStyle(node).cursor === 'pointer';
    return hasPointerCursor(element) && !hasPointerCursor(element.parentElement);
  }

  function hasControlRole(element) {
    return element.matches('button, input, textarea') || controlRoles.test(element.role);
  }

  function listProblems(element) {
    const { offsetWidth: width, offsetHeight: height } = element;
    const name = element.ariaLabel?.trim() || element.innerText.trim();
    return [
      !hasControlRole(element) && 'has no role',
      !name && 'has no name',
      Math.min(width, height) < minTargetSize && `is ${width}×${height}`,
    ]
      .filter(Boolean)
      .map(problem => `${name || element.outerHTML.slice(0, 160)} ${problem}`);
  }

  const controls = [...document.querySelectorAll('#root :not(svg, svg *)')]
    .filter(element => !element.closest('[aria-hidden="true"], [inert]'))
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .filter(element => hasControlRole(element) || isPressable(element));
  return controls.flatMap(listProblems);
}

/** Describes each control on the screen that lacks a role, a name or a full-size touch target. */
export function findControlProblems(page) {
  return page.evaluate(inspectControls, MIN_TARGET_SIZE);
}
