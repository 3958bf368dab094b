import {
  createPost,
  listFeedPostsOptions,
  type Post,
  updatePost,
  zPost,
} from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import { categorySchema, createOptionalTextSchema, photoSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useCurrentUser } from "../useCurrentUser";
import { useInsertListItem } from "../useInsertListItem";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PhotoUpload, usePhotoUpload } from "../usePhotoUpload";
import { useRecordCache } from "../useRecordCache";

export const MAX_POST_LENGTH = 3_000;
export const MAX_POST_IMAGES = 4;

const postSchema = z
  .object({
    text: createOptionalTextSchema(MAX_POST_LENGTH),
    imageUrls: z.array(photoSchema).max(MAX_POST_IMAGES),
    category: categorySchema,
    projectId: z.string().nullable(),
  })
  .refine(({ text, imageUrls }) => text !== "" || imageUrls.length > 0, {
    path: ["text"],
    message: t("posts.composer.empty"),
  });

export type PostForm = ApiForm<z.input<typeof postSchema>, z.output<typeof postSchema>>;

export type PostControl = PostForm["form"]["control"];

/** The post to edit, or what a new post starts with. */
export type PostSource = { post?: Post; text?: string; projectId?: string };

export function usePostForm(
  { post, text = "", projectId }: PostSource,
  onSaved: () => void,
): PostForm & { upload: PhotoUpload } {
  const client = useApiClient();
  const { profile } = useCurrentUser();
  const { updateRecord } = useRecordCache(zPost);
  const insertListItem = useInsertListItem();
  const invalidateQueries = useInvalidateQueries();
  const upload = usePhotoUpload("post_image");

  const apiForm = useApiForm({
    schema: postSchema,
    defaultValues: {
      text: post?.text ?? text,
      imageUrls: post?.imageUrls ?? [],
      category: post?.category ?? profile?.categories[0] ?? null,
      projectId: post?.projectId ?? projectId ?? null,
    },
    // A prefilled post has its own draft, so that it neither shows nor replaces the default draft.
    draftKey: ["post", post?.id, projectId, text].join(":"),
    send: async (values, { headers }) => {
      const body = { ...values, imageUrls: await upload.uploadPhotos(values.imageUrls) };
      return post
        ? updatePost({ client, path: { id: post.id }, body })
        : createPost({ client, headers, body });
    },
    onSuccess: ({ data: savedPost }) => {
      if (post) updateRecord(post.id, () => savedPost);
      else insertListItem(listFeedPostsOptions({ client }), savedPost, "start");
      invalidateQueries("listPosts");
      onSaved();
    },
  });
  return { ...apiForm, upload };
}
