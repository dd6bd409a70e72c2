/**
 * A phone keeps a covered screen laid out. The browser's navigator gives it `display: none`, under
 * which a list measures its rows as empty and loses its scroll offset.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    #root [style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
