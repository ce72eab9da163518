import { useNavigation } from '@react-navigation/native';

import { MenuSheet } from '../../../components/MenuSheet';
import { useDialog } from '../../../context/DialogContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import type { PhotoSource } from '../../../services/device/photoPicker';

const SOURCE_NAMES: Record<PhotoSource, string> = { camera: 'camera', library: 'photo library' };

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for the camera or the library, then opens the form with the picked photo. */
export function PhotoSourceSheet(sheetProps: PhotoSourceSheetProps) {
  const navigation = useNavigation();
  const { photoPicker, openSettings } = useServices();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function offerSettings(source: PhotoSource) {
    const isAccepted = await confirm({
      title: `Allow ${SOURCE_NAMES[source]} access`,
      message: `Fernwell can’t open your ${SOURCE_NAMES[source]}. You can allow it in Settings.`,
      icon: 'settings-outline',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await openSettings();
  }

  async function pickPhoto(source: PhotoSource) {
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result === 'denied') await offerSettings(source);
      else if (result !== 'cancelled') navigation.navigate('PhotoForm', result);
    } catch {
      const message = `We couldn’t get a photo from your ${SOURCE_NAMES[source]}. Please try again.`;
      showToast({ kind: 'error', message });
    }
  }

  return (
    <MenuSheet
      {...sheetProps}
      title="Add a photo"
      subtitle="The same spot and light make photos easier to compare."
      items={[
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhoto('camera') },
        {
          label: 'Choose from library',
          icon: 'images-outline',
          onPress: () => pickPhoto('library'),
        },
      ]}
    />
  );
}
