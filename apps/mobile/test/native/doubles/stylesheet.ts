// Uniwind compiles styles in Metro, so none resolve here. Looks are judged in a browser.
export const styles = {}
