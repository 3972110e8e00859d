export { CommentFormScreen as default } from "@/features/comments/screens/comment-form-screen";
