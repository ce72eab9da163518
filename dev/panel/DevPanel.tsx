import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../../src/theme';
import type { DevServices } from '../devServices';
import { BillingSection } from './BillingSection';
import { CastSection } from './CastSection';
import { PanelButton, PanelSection, PanelSwitch } from './panelParts';
import { PlanningSection } from './PlanningSection';

/** Switches for the stand-ins, opened by the amber handle on the screen's right edge. */
export function DevPanel({ services }: { services: DevServices }) {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <PanelButton label="Close dev panel" onPress={() => setIsOpen(false)} />
      <ScrollView>
        <PanelSection title="Network">
          <PanelSwitch label="Offline" state={services.isOffline} />
        </PanelSection>
        <BillingSection services={services} />
        <PlanningSection services={services} />
        <CastSection services={services} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 10,
    height: 48,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.warning,
  },
  panel: {
    position: 'absolute',
    top: 48,
    right: 0,
    bottom: 32,
    width: 280,
    padding: 16,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
});
