import type {
  Comment,
  Enrollment,
  Entitlement,
  Measurement,
  PlannedSession,
  Profile,
  Program,
  Session,
  Stage,
  WorkoutLog,
} from '../src/domain/models';

const INSTANT = '2027-01-01T09:00:00.000Z';
const RECORD_FIELDS = { updatedAt: INSTANT, deletedAt: null };

let lastId = 0;

function createId(prefix: string): string {
  lastId += 1;
  return `${prefix}-${lastId}`;
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: createId('session'),
    title: 'Core pilates',
    description: 'Slow, controlled work on the mat.',
    coachName: 'Clara Martin',
    coachQualifications: 'Certified pilates instructor',
    durationSec: 600,
    level: 'beginner',
    activity: 'pilates',
    equipment: ['mat'],
    met: 2.8,
    audience: 'mothers',
    isLowImpact: true,
    isRecovery: false,
    thumbUrl: '/media/thumbnail.webp',
    listThumbUrl: '/media/thumbnail-list.webp',
    published: true,
    ...overrides,
  };
}

/** Without a `weekIndex`, every session is in week 1. */
export function buildProgram(overrides: Partial<Program> = {}): Program {
  const sessionIds = overrides.sessionIds ?? Object.keys(overrides.weekIndex ?? {});
  return {
    id: createId('program'),
    title: 'Daily pilates',
    description: 'A short session every day.',
    audience: 'mothers',
    kind: 'sessions',
    weeks: null,
    level: 'beginner',
    schedule: 'self_paced',
    isWeightLoss: false,
    thumbUrl: '/media/thumbnail.webp',
    listThumbUrl: '/media/thumbnail-list.webp',
    sessionIds,
    weekIndex: Object.fromEntries(sessionIds.map((sessionId) => [sessionId, 1])),
    ...overrides,
  };
}

export function buildWorkoutLog(overrides: Partial<WorkoutLog> = {}): WorkoutLog {
  return {
    ...RECORD_FIELDS,
    id: createId('log'),
    sessionId: 'session',
    programId: null,
    startedAt: '2027-01-02T09:00:00.000Z',
    activeSec: 600,
    isCompleted: true,
    feeling: null,
    loadsKg: null,
    note: '',
    rework: '',
    calories: 28,
    isCaloriesEstimated: false,
    ...overrides,
  };
}

export function buildEnrollment(overrides: Partial<Enrollment> = {}): Enrollment {
  return { ...RECORD_FIELDS, id: 'program', startedAt: INSTANT, status: 'active', ...overrides };
}

export function buildPlannedSession(overrides: Partial<PlannedSession> = {}): PlannedSession {
  return {
    ...RECORD_FIELDS,
    id: createId('plan'),
    sessionId: 'session',
    programId: null,
    at: '2027-01-14T08:00:00.000Z',
    reminderMin: 0,
    status: 'planned',
    ...overrides,
  };
}

export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    ...RECORD_FIELDS,
    id: createId('measurement'),
    date: '2027-01-01',
    weightKg: null,
    waistCm: null,
    hipsCm: null,
    chestCm: null,
    thighCm: null,
    armCm: null,
    ...overrides,
  };
}

export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    ...RECORD_FIELDS,
    id: 'user',
    stage: 'general',
    dueDate: null,
    birthDate: null,
    deliveryType: null,
    medicalClearanceDate: null,
    pregnancyEndedDate: null,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...RECORD_FIELDS,
    id: 'user',
    displayName: 'Ana',
    level: 'beginner',
    weightKg: null,
    units: 'metric',
    preferredAudience: 'mothers',
    hideBodyMetrics: false,
    ...overrides,
  };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    status: 'none',
    trialEndsAt: null,
    periodEndsAt: null,
    accessEndsAt: null,
    isCancelled: false,
    isTrialAvailable: true,
    updatedAt: INSTANT,
    ...overrides,
  };
}

let lastCommentIndex = 0;

/** Each comment is a second newer than the one built before it. */
export function buildComment(overrides: Partial<Comment> = {}): Comment {
  lastCommentIndex += 1;
  return {
    id: `comment-${lastCommentIndex}`,
    sessionId: 'legs',
    authorId: 'sofia',
    authorName: 'Sofia',
    isCoach: false,
    text: 'Can I do this without dumbbells?',
    status: 'visible',
    createdAt: new Date(Date.UTC(2027, 0, 1, 9, 0, lastCommentIndex)).toISOString(),
    isReportedByMe: false,
    ...overrides,
  };
}
