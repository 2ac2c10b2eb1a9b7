export default function usePhotoHousekeeping() {}
