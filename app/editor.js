import { useLocalSearchParams } from "expo-router";
import EditorLoader from "../components/Editor/EditorLoader";

export default function EditorScreen() {
  const { date, edit, resume } = useLocalSearchParams();
  return <EditorLoader key={`${date}-${edit}`} date={date} edit={edit} resume={resume} />;
}
