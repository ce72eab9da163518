import type { Catalogue, Program, Session } from './models';

export interface CatalogueIndex {
  /** Published sessions, in the server's order. */
  sessions: Session[];
  /** Every session, including withdrawn ones that history still refers to. */
  sessionsById: ReadonlyMap<string, Session>;
  programs: Program[];
  programsById: ReadonlyMap<string, Program>;
}

export function indexCatalogue({ sessions, programs }: Catalogue): CatalogueIndex {
  return {
    sessions: sessions.filter((session) => session.published),
    sessionsById: new Map(sessions.map((session) => [session.id, session])),
    programs,
    programsById: new Map(programs.map((program) => [program.id, program])),
  };
}
