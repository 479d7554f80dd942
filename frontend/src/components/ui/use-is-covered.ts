/** On a phone, the system itself hides a sheet that another one covers. */
export const useIsCovered: () => boolean = () => false;
