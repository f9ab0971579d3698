use itertools::Itertools;

use crate::support::*;

/// Returns the ids of `post_count` new public posts, all created at `created_at`.
async fn create_posts(author: &TestUser, post_count: usize, created_at: &str) -> Vec<Uuid> {
    let session = build_session();
    let posts: Vec<_> = (0..post_count)
        .map(|_| build_post(&session, "public").with("/createdAt", created_at))
        .collect();
    author.store([&session].into_iter().chain(&posts)).await;
    posts.iter().map(|post| post.id).collect()
}

/// Returns the post ids of `page` and of each page after it.
async fn collect_pages(viewer: &TestUser, scope: &str, mut page: Value) -> Vec<Vec<Uuid>> {
    let mut pages = Vec::new();
    loop {
        pages.push(serde_json::from_value(select_each(&page["posts"], "/id")).unwrap());
        let Some(cursor) = page["nextCursor"].as_str() else {
            return pages;
        };
        page = viewer
            .get_json(&format!("/feed?scope={scope}&cursor={cursor}"))
            .await;
    }
}

#[sqlx::test]
async fn feed_of_new_user_is_empty(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let stranger = app.create_user("stranger").await;
    let viewer = app.create_user("viewer").await;
    stranger.share(&build_session(), "public").await;

    let page = viewer.get_json("/feed").await;

    assert_eq!(page, json!({ "posts": [], "nextCursor": null }));
}

#[sqlx::test]
async fn following_has_own_and_followee_posts_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let newer_ids = create_posts(&author, 1, "2025-03-05T00:00:00Z").await;
    let older_ids = create_posts(&follower, 1, "2025-03-04T00:00:00Z").await;

    let post_ids = follower.list_feed_post_ids("following").await;

    assert_eq!(post_ids, json!([newer_ids[0], older_ids[0]]));
}

#[sqlx::test]
async fn followers_post_is_in_following_but_not_in_latest(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;

    let post = author.share(&build_session(), "followers").await;

    assert_eq!(
        follower.list_feed_post_ids("following").await,
        json!([post.id])
    );
    assert_eq!(follower.list_feed_post_ids("latest").await, json!([]));
}

#[sqlx::test]
async fn card_has_copy_of_viewer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_workout("public"), "public").await;
    let copy = viewer.save(&post).await;

    let page = viewer.get_json("/feed?scope=latest").await;

    assert_eq!(page["posts"][0]["savedCopyId"], json!(copy.id));
}

#[sqlx::test]
async fn paging_returns_each_post_once_when_timestamps_tie(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;
    let mut post_ids = Vec::new();
    for index in 0..23 {
        let author = app.create_user(&format!("author_{index}")).await;
        viewer.follow(&author).await;
        post_ids.extend(create_posts(&author, 2, "2025-03-04T00:00:00Z").await);
    }
    let expected_ids: Vec<_> = post_ids.into_iter().sorted().rev().collect();

    for scope in ["following", "latest"] {
        let first_page = viewer.get_json(&format!("/feed?scope={scope}")).await;
        let pages = collect_pages(&viewer, scope, first_page).await;

        assert_eq!(
            pages,
            expected_ids.chunks(20).collect::<Vec<_>>(),
            "{scope}"
        );
    }
}

#[sqlx::test]
async fn new_post_does_not_shift_later_pages(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post_ids = create_posts(&author, 21, "2025-03-04T00:00:00Z").await;
    let first_page = author.get_json("/feed").await;

    create_posts(&author, 1, "2025-03-05T00:00:00Z").await;

    let pages = collect_pages(&author, "following", first_page).await;
    assert_eq!(pages[1], [*post_ids.iter().min().unwrap()]);
}

#[sqlx::test]
async fn hidden_author_does_not_displace_visible_posts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    create_posts(&author, 25, "2025-03-05T00:00:00Z").await;
    let own_ids = create_posts(&follower, 1, "2025-03-04T00:00:00Z").await;

    app.suspend_user(&author).await;

    assert_eq!(
        follower.list_feed_post_ids("following").await,
        json!(own_ids)
    );
    assert_eq!(follower.list_feed_post_ids("latest").await, json!(own_ids));
}

#[sqlx::test]
async fn malformed_cursor_returns_400(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;

    for cursor in ["abc".to_owned(), format!("{}_{}", i64::MIN, Uuid::nil())] {
        let response = viewer.get(&format!("/feed?cursor={cursor}")).await;

        assert_error(&response, StatusCode::BAD_REQUEST, "bad_request");
    }
}
