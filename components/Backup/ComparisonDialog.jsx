import ChoiceDialog from "../common/ChoiceDialog";
import DiaryComparison from "./DiaryComparison";
import OmissionList from "./OmissionList";

/** A ChoiceDialog that gives both day counts of `plan`, and what the backup file lost. */
export default function ComparisonDialog({ plan, omissions, ...props }) {
  return (
    <ChoiceDialog {...props}>
      <OmissionList omissions={omissions} />
      <DiaryComparison plan={plan} />
    </ChoiceDialog>
  );
}
