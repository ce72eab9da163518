import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { Modal, Text } from 'react-native';

import { pressButton } from '../../test/userActions';
import { DialogProvider, useDialog } from '../context/DialogContext';
import { ToastProvider, useToast } from '../context/ToastContext';
import { Button } from './Button';
import { DialogHost } from './DialogHost';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

function Providers({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <DialogProvider>
        {children}
        <DialogHost />
        <ToastHost />
      </DialogProvider>
    </ToastProvider>
  );
}

function SheetWithOverlays({ onClose = () => {} }) {
  const { showToast } = useToast();
  const { confirm } = useDialog();
  return (
    <Sheet isVisible title="Options" onClose={onClose}>
      <Button label="Show toast" onPress={() => showToast({ message: 'Saved' })} />
      <Button
        label="Show dialog"
        onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })}
      />
    </Sheet>
  );
}

const getModal = () => screen.UNSAFE_getByType(Modal);

it.each([
  ['toast', 'Saved'],
  ['dialog', 'Sure?'],
])("draws a %s once, inside the open sheet's Modal", async (kind, text) => {
  render(<SheetWithOverlays />, { wrapper: Providers });
  await pressButton(`Show ${kind}`);
  expect(screen.getAllByText(text, { includeHiddenElements: true })).toHaveLength(1);
  expect(within(getModal()).getByText(text)).toBeOnTheScreen();
});

it('has its title as its accessible name', () => {
  render(<SheetWithOverlays />, { wrapper: Providers });
  expect(getModal().props['aria-label']).toBe('Options');
});

it('asks to close on Android back', () => {
  const onClose = jest.fn();
  render(<SheetWithOverlays onClose={onClose} />, { wrapper: Providers });
  fireEvent(getModal(), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes only the dialog on Android back when one is open', async () => {
  const onClose = jest.fn();
  render(<SheetWithOverlays onClose={onClose} />, { wrapper: Providers });
  await pressButton('Show dialog');
  fireEvent(getModal(), 'requestClose');
  expect(screen.queryByText('Sure?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

it('presents a second sheet only after the first has closed', async () => {
  function TwoSheets() {
    const [isFirstVisible, setIsFirstVisible] = useState(true);
    return (
      <>
        <Sheet title="First" isVisible={isFirstVisible} onClose={() => {}}>
          <Button label="Next" onPress={() => setIsFirstVisible(false)} />
        </Sheet>
        <Sheet title="Second" isVisible={!isFirstVisible} onClose={() => {}}>
          <Text>Second content</Text>
        </Sheet>
      </>
    );
  }
  render(<TwoSheets />, { wrapper: Providers });
  await pressButton('Next');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(await screen.findByText('Second content')).toBeOnTheScreen();
});

it('runs a menu item once the sheet has left the screen', async () => {
  const onPress = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  render(
    <MenuSheet
      title="Source"
      isVisible
      onClose={() => {}}
      items={[{ label: 'Camera', onPress }]}
    />,
    {
      wrapper: Providers,
    },
  );
  await pressButton('Camera');
  await waitFor(() => expect(onPress).toHaveReturnedWith(0));
});
