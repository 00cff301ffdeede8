export { KnowledgeDetailScreen as default } from '@/features/knowledge/knowledge-detail-screen';
