import CrashGuard from "../components/CrashGuard";

/** A `screenLayout` that keeps one screen's crash from taking down the rest. */
export function guarded(kind) {
  return function GuardedScreen({ children }) {
    return <CrashGuard kind={kind}>{children}</CrashGuard>;
  };
}
