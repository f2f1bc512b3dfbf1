import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const FIXTURE_DIRECTORY = fileURLToPath(new URL('./fixtures', import.meta.url));

const runReadScale = (files) => {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', '--prefix', SERVER_DIRECTORY, 'read-scale', '--', ...files],
    { cwd: FIXTURE_DIRECTORY, encoding: 'utf8' },
  );
  const lines = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, lines, stderr };
};

describe('read-scale', () => {
  it("prints a JSON line for a path relative to the caller's directory", () => {
    expect(runReadScale(['led.jpg'])).toMatchObject({
      status: 0,
      lines: [
        {
          file: 'led.jpg',
          displayText: '520.0',
          readKg: 520,
          confidence: expect.any(Number),
          elapsedMs: expect.any(Number),
        },
      ],
    });
  });

  it('reports an unreadable file and continues with the next', () => {
    expect(runReadScale(['missing.jpg', 'lcd.jpg'])).toMatchObject({
      status: 1,
      lines: [
        { file: 'missing.jpg', displayText: null, error: expect.stringContaining('ENOENT') },
        { file: 'lcd.jpg', readKg: 1250 },
      ],
    });
  });

  it('prints its usage when no file is given', () => {
    expect(runReadScale([])).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
