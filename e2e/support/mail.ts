import { expect } from '@playwright/test';

import { callApi } from './members';

/** Waits for the Celery worker to send a password reset mail to `email`, and returns its code. */
export async function readResetCode(email: string): Promise<string> {
  const findCode = async () => {
    const mails = await callApi<{ body: string }[]>(
      `GET /dev/mail?to=${encodeURIComponent(email)}`,
    );
    return mails.at(-1)?.body.match(/\b\d{6}\b/)?.[0] ?? '';
  };
  await expect.poll(findCode).not.toBe('');
  return findCode();
}
