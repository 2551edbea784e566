import type { Applicant } from '../api/models';

const SECTIONS = ['hired', 'waiting', 'notHired'] as const;

export type ApplicantSection = (typeof SECTIONS)[number];

export type ApplicantRow =
  | { type: 'header'; key: string; section: ApplicantSection; applicants: Applicant[] }
  | { type: 'waiting' | 'decided'; key: string; applicant: Applicant };

function getSection({ status, displayStatus }: Applicant): ApplicantSection {
  if (status === 'hired') return 'hired';
  return displayStatus === 'applied' ? 'waiting' : 'notHired';
}

/** Groups applicants under section headers, and omits empty sections. */
export function buildApplicantRows(allApplicants: Applicant[]): ApplicantRow[] {
  return SECTIONS.flatMap((section): ApplicantRow[] => {
    const applicants = allApplicants.filter((applicant) => getSection(applicant) === section);
    if (applicants.length === 0) return [];

    const type = section === 'waiting' ? 'waiting' : 'decided';
    return [
      { type: 'header', key: section, section, applicants },
      ...applicants.map((applicant): ApplicantRow => ({ type, key: applicant.id, applicant })),
    ];
  });
}
