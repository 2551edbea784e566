import type {
  ApplicationGroup,
  ReceivedInvitation,
  WorkerApplication,
  WorkerApplicationPage,
} from '../api/models';

export type ApplicationSection = ApplicationGroup | 'invited';

export type ApplicationRow =
  | { type: 'header'; id: ApplicationSection; count: number }
  | { type: 'hire'; id: string; application: WorkerApplication; isLastHire: boolean }
  | { type: 'application'; id: string; application: WorkerApplication }
  | { type: 'invitation'; id: string; invitation: ReceivedInvitation };

interface ApplicationSources {
  /** Takes precedence over the other two lists, which can be older. */
  hires: WorkerApplication[];
  invitations: ReceivedInvitation[];
  /** The loaded pages of all groups. */
  applications: WorkerApplication[];
  groupCounts: WorkerApplicationPage['groupCounts'] | undefined;
}

function buildSection(
  id: ApplicationSection,
  rows: ApplicationRow[],
  count = rows.length,
): ApplicationRow[] {
  return rows.length === 0 ? [] : [{ type: 'header', id, count }, ...rows];
}

/** Flattens the sections of My applications into one list. A section without rows is omitted. */
export function buildApplicationRows(sources: ApplicationSources): ApplicationRow[] {
  const { hires, invitations, applications, groupCounts } = sources;
  const hireIds = new Set(hires.map((hire) => hire.id));
  const hiredJobIds = new Set(hires.map((hire) => hire.jobId));

  function buildGroupSection(group: ApplicationGroup): ApplicationRow[] {
    const rows = applications
      .filter((application) => application.group === group && !hireIds.has(application.id))
      .map((application) => ({ type: 'application' as const, id: application.id, application }));
    return buildSection(group, rows, groupCounts?.[group]);
  }

  return [
    ...buildSection(
      'hired',
      hires.map((application, index) => ({
        type: 'hire',
        id: application.id,
        application,
        isLastHire: index === hires.length - 1,
      })),
    ),
    ...buildSection(
      'invited',
      invitations
        .filter((invitation) => !hiredJobIds.has(invitation.jobId))
        .map((invitation) => ({ type: 'invitation', id: invitation.id, invitation })),
    ),
    ...buildGroupSection('waiting'),
    ...buildGroupSection('done'),
    ...buildGroupSection('closed'),
  ];
}
