import { runPythonModule } from './serverPython.mjs';

runPythonModule(process.argv.slice(2));
