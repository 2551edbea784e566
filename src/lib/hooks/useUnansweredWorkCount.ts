import { flattenPages } from '../utils/pagination';
import { useReceivedInvitations } from './useReceivedInvitations';
import { useHiredApplications } from './useWorkerApplications';

/** Counts the unconfirmed hires and the invitations, for the badge of the My work tab. */
export function useUnansweredWorkCount(): number {
  const hires = flattenPages(useHiredApplications().data);
  const { data: invitations = [] } = useReceivedInvitations();
  const unconfirmedHires = hires.filter((hire) => hire.allowedActions.includes('confirm'));
  return unconfirmedHires.length + invitations.length;
}
