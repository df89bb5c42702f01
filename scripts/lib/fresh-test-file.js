// Vitest runs this before each test file. A file keeps the packages that the last one loaded, and nothing else of it.
import { vi } from "vitest";

vi.resetModules();
vi.useRealTimers();
vi.unstubAllEnvs();
vi.unstubAllGlobals();
