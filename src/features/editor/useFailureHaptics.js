import { useEffect, useRef } from 'react';

import { isFail } from '../../../redux/compatibility/checks/checkResult';
import { useServices } from '../../contexts/ServicesContext';

/** Signals each failure that appears while the editor is open, but not those that the build opened with. */
export function useFailureHaptics(problems) {
  const { haptics } = useServices();
  const previousProblemsRef = useRef(problems);

  useEffect(() => {
    const previousCodes = previousProblemsRef.current.map((problem) => problem.code);
    previousProblemsRef.current = problems;
    if (problems.some((problem) => isFail(problem) && !previousCodes.includes(problem.code))) {
      haptics.signalFailure();
    }
  }, [problems, haptics]);
}
