import type { CatalogueIndex } from '../../domain/catalogue';
import { listPregnancyPlans } from '../../domain/plans';
import { isMaternityLevel } from '../../domain/safety';
import { createStageAfterLoss } from '../../domain/stageForm';
import type { Collection } from '../database/documentStore';
import { removeResumeStates } from '../playback/resumeStates';
import type { Account } from './account';
import { leaveEndedPrograms } from './enrollments';

/** Exists from when this phone sees a pregnancy until it has processed the end of it. */
const WAS_PREGNANT: Collection<true> = { name: 'wasPregnant', scope: 'account' };

async function removePregnancyData(account: Account, catalogue: CatalogueIndex): Promise<void> {
  const { records } = account;
  const plans = listPregnancyPlans(await records.list('plannedSessions'), catalogue, new Date());
  const planIds = plans.map(({ id }) => id);
  const sessionIds = [...catalogue.sessionsById.values()]
    .filter(({ level }) => isMaternityLevel(level))
    .map(({ id }) => id);

  await records.remove('plannedSessions', planIds);
  await removeResumeStates(account, sessionIds);
  await leaveEndedPrograms(account, catalogue, 'general');
}

/** Writes only to the phone. Without `catalogue`, the removals are left to `reconcileLoss`. */
export async function saveLoss(
  account: Account,
  catalogue: CatalogueIndex | undefined,
): Promise<void> {
  if (catalogue) await removePregnancyData(account, catalogue);
  // The stage is last: after a failure the action is still on screen and can be repeated.
  await account.records.update('stages', account.user.id, createStageAfterLoss(new Date()));
}

/**
 * Repeats the removals of a loss once on each phone that saw the pregnancy, after a sync. This
 * covers another phone's resume states, and records that `saveLoss` had not received yet.
 * Call it after each change of the stage; it rejects when the sync fails.
 */
export async function reconcileLoss(
  account: Account,
  catalogue: CatalogueIndex | undefined,
): Promise<void> {
  const { records, documents, sync, user } = account;
  const getStage = () => records.get('stages', user.id);
  if ((await getStage())?.stage === 'pregnant') return documents.put(WAS_PREGNANT, true);
  if (!catalogue || !(await documents.get(WAS_PREGNANT))) return;

  await sync.synchronize();
  const stage = await getStage();
  if (stage?.pregnancyEndedDate) await removePregnancyData(account, catalogue);
  if (stage?.stage !== 'pregnant') await documents.remove(WAS_PREGNANT);
}
