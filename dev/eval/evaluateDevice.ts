// Reads {"text", "now"} JSON lines on standard input and writes a {"tasks"} JSON line for each.
import { text as readStream } from 'node:stream/consumers';
import { sortCase, type EvaluationCase } from './sortCase';

async function evaluateDevice(): Promise<void> {
  const input = await readStream(process.stdin);
  // readline would also split at U+2028, which JSON allows inside a string.
  for (const line of input.split('\n')) {
    if (line.trim() !== '') {
      const evaluationCase: EvaluationCase = JSON.parse(line);
      console.log(JSON.stringify({ tasks: sortCase(evaluationCase) }));
    }
  }
}

evaluateDevice();
