import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { registerCommands } from '../../navigation/commands/commandRegistry';
import type { Command } from '../../navigation/commands/commandTypes';
import { useRunOperation } from '../core/useRunOperation';

/** Registers `commands` while the calling screen is focused. They need no memoization: the latest `run` is called. */
export function useCommands(commands: readonly Command[]): void {
  const commandsRef = useRef(commands);
  useEffect(() => {
    commandsRef.current = commands;
  });

  // JSON omits `run`, so a new closure alone does not register the commands again.
  const descriptorsJson = JSON.stringify(commands);
  useFocusEffect(
    useCallback(() => {
      const descriptors: Omit<Command, 'run'>[] = JSON.parse(descriptorsJson);
      return registerCommands(
        descriptors.map((descriptor, index) => ({
          ...descriptor,
          run: context => commandsRef.current[index]?.run(context),
        })),
      );
    }, [descriptorsJson]),
  );
}

/** Returns a function that runs a command and shows its failure in a toast. */
export function useRunCommand(): (command: Command, query?: string) => void {
  const runOperation = useRunOperation();
  return useCallback(
    (command, query = '') => runOperation(async workspace => command.run({ workspace, query })),
    [runOperation],
  );
}
