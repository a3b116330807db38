import { useEffect, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";

export default function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
