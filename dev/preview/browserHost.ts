import type { Host } from '../fakes/core/createFakeCoreServices';

export const browserHost: Host = {
  pickFile: accept =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = accept;
      input.oncancel = () => resolve(null);
      input.onchange = async () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                mimeType: file.type,
                bytes: new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
  receiveFile: ({ name, mimeType, bytes }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    link.download = name;
    link.click();
  },
};
