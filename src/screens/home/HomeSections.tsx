import { useMemo } from 'react';

import { ContinueCard } from '../../components/ContinueCard';
import { Deferred } from '../../components/Deferred';
import { EmptyCatalogueState } from '../../components/EmptyCatalogueState';
import { FadeIn } from '../../components/FadeIn';
import { NextPlanCard } from '../../components/NextPlanCard';
import { ProgramCard } from '../../components/ProgramCard';
import { ProgramCelebration } from '../../components/ProgramCelebration';
import { UnlockCard } from '../../components/UnlockCard';
import { describeStageWeek, selectHomePrograms } from '../../domain/home';
import type { RecommendationContext } from '../../domain/recommendations';
import { getSafetyPeriod } from '../../domain/safety';
import type { ProgramsData } from '../../hooks/usePrograms';
import { sizes } from '../../theme';
import { NextSessionHero } from './NextSessionHero';
import { ProgramCarousel } from './ProgramCarousel';
import { StageLink } from './StageLink';
import { StagePrompt } from './StagePrompt';
import { TimeSuggestions } from './TimeSuggestions';

const RECOMMENDED_PROGRAM_COUNT = 5;

function getOfferOverline({ stage, now }: RecommendationContext): string {
  if (!stage) return 'A good place to start';
  return getSafetyPeriod(stage, now) === 'gentle' ? 'When you’re ready' : 'Your program to start';
}

export function HomeSections({ data }: { data: ProgramsData }) {
  const { summaries, context, logs } = data;
  const { stage, now } = context;
  const { current, otherActive, recommended } = useMemo(
    () => selectHomePrograms(summaries, context),
    [summaries, context],
  );
  const offeredProgram = current ? undefined : recommended[0];
  const stageWeek = describeStageWeek(stage, now);

  return (
    <>
      <UnlockCard />
      {stage && <StagePrompt stage={stage} now={now} />}
      <ContinueCard />
      {current?.nextStep && (
        <FadeIn>
          <NextSessionHero summary={current} step={current.nextStep} tag={stageWeek?.title} />
        </FadeIn>
      )}
      {offeredProgram && (
        <FadeIn>
          <ProgramCard
            summary={offeredProgram}
            overline={getOfferOverline(context)}
            tag={stageWeek?.title}
            style={{ minHeight: sizes.heroCard }}
          />
        </FadeIn>
      )}
      <NextPlanCard />
      <Deferred>
        <FadeIn index={1}>
          {context.catalogue.sessions.length > 0 ? (
            <TimeSuggestions context={context} logs={logs} />
          ) : (
            <EmptyCatalogueState />
          )}
        </FadeIn>
        {stage && <StageLink stage={stage} now={now} />}
        <ProgramCarousel title="Your programs" summaries={otherActive} />
        <ProgramCarousel
          title="Programs for you"
          summaries={recommended
            .filter((summary) => summary !== offeredProgram)
            .slice(0, RECOMMENDED_PROGRAM_COUNT)}
        />
        <ProgramCelebration data={data} />
      </Deferred>
    </>
  );
}
