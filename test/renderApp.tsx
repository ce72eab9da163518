import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../src/App';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

/** Starts the whole app on `phone`, at the deep link `path` when one is given. */
export function launchApp(phone: TestPhone, path?: string): void {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `fernwell://${path}` : null);
  render(<App services={phone.services} />);
}

interface RenderAppOptions extends TestPhoneOptions {
  path?: string;
  isSignedIn?: boolean;
}

/** Starts the whole app on a new phone, signed in unless `isSignedIn` is false. */
export async function renderApp({ path, isSignedIn = true, ...options }: RenderAppOptions = {}) {
  const phone = createTestPhone(options);
  if (isSignedIn) await phone.signIn();
  launchApp(phone, path);
  return phone;
}
