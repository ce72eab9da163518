import { VideoAirPlayButton } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { WarningSymptoms } from '../../components/WarningSymptoms';
import { usePlayerPreferences } from '../../hooks/usePlayerPreferences';
import { useWarningSymptomsKind } from '../../hooks/useSafety';
import { colors, sizes } from '../../theme';

interface PlayerSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function OptionsSheet({ isVisible, onClose }: PlayerSheetProps) {
  const { isMuted, hasCaptions, hasHaptics, setMuted, updatePreferences } = usePlayerPreferences();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Player options"
      subtitle="Remembered for your next session"
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <SettingsGroup>
        <SwitchRow
          icon="moon-outline"
          label="Mute the coach"
          description="For a quiet house. Your own music keeps playing."
          value={isMuted}
          onChange={setMuted}
        />
        <SwitchRow
          icon="chatbox-ellipses-outline"
          label="Show cues as captions"
          value={hasCaptions}
          onChange={(value) => updatePreferences({ hasCaptions: value })}
        />
        <SwitchRow
          icon="pulse-outline"
          label="Vibrate at each exercise"
          value={hasHaptics}
          onChange={(value) => updatePreferences({ hasHaptics: value })}
        />
        {Platform.OS === 'ios' && (
          <SettingsRow
            icon="tv-outline"
            label="AirPlay"
            trailing={
              <VideoAirPlayButton
                tint={colors.text}
                activeTint={colors.accent}
                style={styles.airPlayButton}
              />
            }
          />
        )}
      </SettingsGroup>
    </Sheet>
  );
}

export function SymptomsSheet({ isVisible, onClose }: PlayerSheetProps) {
  const kind = useWarningSymptomsKind();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="When to stop"
      footer={<Button label="Got it" onPress={onClose} />}
    >
      {kind && <WarningSymptoms kind={kind} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  airPlayButton: { width: sizes.touchTarget, height: sizes.touchTarget },
});
