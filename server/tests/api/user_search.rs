use axum::http::Method;

use crate::support::*;

async fn search_handles(viewer: &TestUser, search_text: &str) -> Value {
    let request = viewer.build_request(Method::GET, "/explore/users");
    let page: Value = request
        .add_query_param("q", search_text)
        .await
        .assert_status_ok()
        .json();
    select_each(&page["users"], "/user/handle")
}

#[sqlx::test]
async fn search_matches_prefixes_of_handle_name_and_gym(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;
    let user = app.create_user("lift_ok").await;
    let profile = json!({ "displayName": "Zoë Müller", "gym": "Iron Works" });
    user.patch("/me", profile).await;

    for search_text in ["lif", "@lift_o", "LIFT_OK", "zoe mul", "iron"] {
        assert_eq!(
            search_handles(&viewer, search_text).await,
            json!(["lift_ok"]),
            "{search_text}"
        );
    }
}

#[sqlx::test]
async fn exact_handle_precedes_most_followed_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let samira = app.create_user("samira").await;
    app.create_user("sam").await;
    app.create_user("samuel").await;
    let follower = app.create_follower(&samira).await;

    assert_eq!(
        search_handles(&follower, "Sam").await,
        json!(["sam", "samira", "samuel"])
    );
}

#[sqlx::test]
async fn search_operators_match_nobody(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;

    for search_text in ["", "%", "_", "'", "&", ":*", "\\", "x | viewer", "!x"] {
        assert_eq!(
            search_handles(&viewer, search_text).await,
            json!([]),
            "{search_text}"
        );
    }
}

#[sqlx::test]
async fn suggested_users_have_public_content_and_are_ordered_by_follower_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;
    let author = app.create_user("author").await;
    let popular = app.create_user("popular").await;
    let restricted = app.create_user("restricted").await;
    author.share(&build_session(), "public").await;
    popular.store([&build_workout("public")]).await;
    restricted
        .share(&build_workout("followers"), "followers")
        .await;
    app.create_follower(&popular).await;

    let handles = viewer.list_handles("/explore/suggested-users").await;

    assert_eq!(handles, json!(["popular", "author"]));
}

#[sqlx::test]
async fn suggested_users_omit_viewer_followee_and_blocked_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;
    let followee = app.create_user("followee").await;
    let blocked = app.create_user("blocked").await;
    for user in [&viewer, &followee, &blocked] {
        user.store([&build_workout("public")]).await;
    }

    viewer.follow(&followee).await;
    viewer.block_user(&blocked).await;

    assert_eq!(
        viewer.list_handles("/explore/suggested-users").await,
        json!([])
    );
}
