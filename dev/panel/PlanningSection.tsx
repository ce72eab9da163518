import { format } from 'date-fns/format';

import type { DevServices } from '../devServices';
import { useObservable } from '../standIns/observable';
import type { SharedStandIns } from '../standIns/sharedStandIns';
import { PanelButton, PanelSection, PanelSwitch, PanelText } from './panelParts';

const formatInstant = (instant: string) => format(new Date(instant), 'yyyy-MM-dd HH:mm');

export function PlanningSection({ services: { standIns } }: { services: DevServices }) {
  if (!standIns) return null;
  return (
    <>
      <CalendarSection calendar={standIns.calendar} />
      <RemindersSection reminders={standIns.reminders} />
    </>
  );
}

function CalendarSection({ calendar }: Pick<SharedStandIns, 'calendar'>) {
  const events = useObservable(calendar.events);
  return (
    <PanelSection title="Calendar">
      <PanelSwitch label="Deny calendar permission" state={calendar.isDenied} />
      {events.length === 0 && <PanelText>No events</PanelText>}
      {events.map(({ id, title, startsAt }) => (
        <PanelText key={id}>{`${formatInstant(startsAt)} ${title}`}</PanelText>
      ))}
    </PanelSection>
  );
}

function RemindersSection({ reminders }: Pick<SharedStandIns, 'reminders'>) {
  const scheduled = useObservable(reminders.scheduled);
  return (
    <PanelSection title="Reminders">
      <PanelSwitch label="Deny notification permission" state={reminders.isDenied} />
      <PanelText>{scheduled.length === 0 ? 'No reminders' : 'Tap one to open it:'}</PanelText>
      {scheduled.map(({ id, at, title, target }) => (
        <PanelButton
          key={id}
          label={`${formatInstant(at)} ${title}`}
          onPress={() => reminders.openedTarget.set(target)}
        />
      ))}
    </PanelSection>
  );
}
