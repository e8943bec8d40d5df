import { ensureDependencies, ensurePreview } from "./set-up.js";

ensureDependencies();
ensurePreview();
