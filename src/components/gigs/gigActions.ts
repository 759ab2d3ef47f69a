/** The commands of Gig detail, bound to one gig. */
export interface GigActions {
  editGig: () => void;
  publishGig: () => void;
  duplicateGig: () => void;
  shareGig: () => void;
  archiveGig: () => void;
  restoreGig: () => void;
  deleteGig: () => void;
  addPitch: () => void;
  openAgreement: () => void;
  searchTag: (tag: string) => void;
}
