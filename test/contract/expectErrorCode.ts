import { expect } from 'vitest';
import type { ApiErrorCode } from '../../src/api/apiError';

export async function expectErrorCode(request: Promise<unknown>, code: ApiErrorCode, details = {}) {
  await expect(request).rejects.toMatchObject({ name: 'ApiError', code, details });
}
