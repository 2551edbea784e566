import type { Applicant } from '../api/models';

const SECTIONS = ['hired', 'waiting', 'notHired'] as const;

export type ApplicantSection = (typeof SECTIONS)[number];

export type ApplicantRow =
  | { type: 'header'; key: string; section: ApplicantSection; count: number }
  | { type: 'waiting' | 'decided'; key: string; applicant: Applicant };

function getSection({ status, displayStatus }: Applicant): ApplicantSection {
  if (status === 'hired') return 'hired';
  return displayStatus === 'applied' ? 'waiting' : 'notHired';
}

/** Groups applicants under section headers, and omits empty sections. */
export function buildApplicantRows(applicants: Applicant[]): ApplicantRow[] {
  return SECTIONS.flatMap((section): ApplicantRow[] => {
    const type = section === 'waiting' ? 'waiting' : 'decided';
    const rows = applicants
      .filter((applicant) => getSection(applicant) === section)
      .map((applicant): ApplicantRow => ({ type, key: applicant.id, applicant }));
    if (rows.length === 0) return [];
    return [{ type: 'header', key: section, section, count: rows.length }, ...rows];
  });
}
