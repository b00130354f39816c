import { PermissionDeniedError } from '../../../src/device/permissions';
import type { Pickers } from '../../../src/device/pickers';
import { getSimulatorState } from '../simulator';
import { createBlobUri } from './files';

function openFileChooser(accept: string, multiple: boolean): Promise<string[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(createBlobUri));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  async pickPhotos(maxCount) {
    if (getSimulatorState().photos === 'denied')
      throw new PermissionDeniedError('Photo library access is denied');
    return openFileChooser('image/*,.heic', maxCount > 1);
  },
  pickFiles: (allowMultiple) => openFileChooser('image/*,.heic,application/pdf', allowMultiple),
};
