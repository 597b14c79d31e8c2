/** Opens the browser's file dialog. Resolves with an empty array when the user cancels. */
export function openFileDialog(options: { readonly accept: string; readonly multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true, ...options });
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener("change", handleClose);
    input.addEventListener("cancel", handleClose);
    input.click();
  });
}
