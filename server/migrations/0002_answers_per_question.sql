ALTER TABLE "model_answers" DROP CONSTRAINT "model_answers_pkey";--> statement-breakpoint
ALTER TABLE "model_answers" ADD CONSTRAINT "model_answers_comment_id_prompt_hash_pk" PRIMARY KEY("comment_id","prompt_hash");
