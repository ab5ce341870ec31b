import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    // The generated infinite options lose their data type. hooks/usePagedQuery pages a list instead.
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryOptions: false,
      infiniteQueryKeys: false,
    },
  ],
});
