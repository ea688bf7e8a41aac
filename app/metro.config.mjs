import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// By its `main` field this package is CommonJS, and brings in a second copy of react-hook-form.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === '@hookform/resolvers/zod' ? { ...context, mainFields: ['module'] } : context,
    name,
    platform,
  );

export default config;
