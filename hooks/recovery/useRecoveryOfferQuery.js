import { useQuery } from "@tanstack/react-query";
import { useRecoveryCopy, useStoredState } from "../../contexts/StorageContext";
import { RECOVERY_OFFER_KEY } from "../diary/queryKeys";

/** `data` is the result of the recovery copy's findOffer. An intact diary never reads the copy. */
export default function useRecoveryOfferQuery() {
  const recoveryCopy = useRecoveryCopy();
  const isDamaged = useStoredState((state) => state.hasDamage || state.hasLostDays);
  return useQuery({
    queryKey: [...RECOVERY_OFFER_KEY, { isDamaged }],
    queryFn: recoveryCopy.findOffer
  });
}
