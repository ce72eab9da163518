import { usePreventRemove } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenHeader } from '../../components/ScreenHeader';

const STEP_COUNT = 3;

interface StepHeaderProps {
  stepNumber: number;
  /** Called by the Back button, Android's back button and the back swipe, after the first step. */
  onPreviousStep(): void;
}

export function StepHeader({ stepNumber, onPreviousStep }: StepHeaderProps) {
  usePreventRemove(stepNumber > 1, onPreviousStep);
  const position = `${stepNumber} of ${STEP_COUNT}`;
  return (
    <ScreenHeader
      center={<ProgressBar progress={stepNumber / STEP_COUNT} label={`Step ${position}`} />}
      right={<AppText variant="caption">{position}</AppText>}
    />
  );
}
