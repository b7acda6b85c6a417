// Labels for changes to study plans.
export const PLANNING_LABELS = {
  planCreated: () => 'Made a study plan',
  planEdited: () => 'Changed a study plan',
  planDeleted: () => 'Deleted a study plan',
};
