// Prints a page from a hidden frame, since expo-print would print the app's own screen.
let frame: HTMLIFrameElement | undefined;

export async function printPage(html: string): Promise<void> {
  // Some browsers go on drawing after `print` has returned, so a frame stays until the next one.
  frame?.remove();
  const own = (frame = Object.assign(document.createElement('iframe'), {
    title: 'Page to print',
    srcdoc: html,
  }));
  own.setAttribute('sandbox', 'allow-modals allow-same-origin');
  own.style.cssText = 'position: fixed; width: 180mm; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => document.body.appendChild(own).addEventListener('load', resolve));
  // Fonts load once the page is laid out.
  own.contentDocument?.body.getBoundingClientRect();
  await own.contentDocument?.fonts.ready;
  own.contentWindow?.print();
}
