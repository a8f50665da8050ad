import type { DateTimePicker } from '../../src/services/date-picker/date-time-picker';
import type { FileDialogs } from '../fakes/fake-file-system';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  children: Node[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function promptForValue(properties: Partial<HTMLInputElement>): Promise<string | undefined> {
  const input = createElement('input', { ...properties, required: true });
  const dialog = createElement('dialog', {}, [
    createElement('form', { method: 'dialog' }, [
      input,
      createElement('button', { textContent: 'OK', value: 'ok' }),
      createElement('button', { textContent: 'Cancel', formNoValidate: true }),
    ]),
  ]);
  // An open sheet traps the focus, so the dialog must be inside it.
  const parent = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  parent.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'ok' ? input.value : undefined);
    };
  });
}

/** Browser stand-ins for Android's date and time dialogs, file picker and share sheet. */
export const browserDialogs: FileDialogs & DateTimePicker = {
  pickDate: ({ initialDate, minDate = '', maxDate = '' }) =>
    promptForValue({ type: 'date', value: initialDate, min: minDate, max: maxDate }),

  pickTime: initialTime => promptForValue({ type: 'time', value: initialTime }),

  chooseFile: async mimeTypes => {
    const input = createElement('input', { type: 'file', accept: mimeTypes.join() });
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return (
      file && {
        name: file.name,
        mimeType: file.type,
        bytes: new Uint8Array(await file.arrayBuffer()),
      }
    );
  },

  shareFile: ({ name, mimeType, bytes }) => {
    const href = URL.createObjectURL(new Blob([Uint8Array.from(bytes)], { type: mimeType }));
    createElement('a', { href, download: name }).click();
  },
};
